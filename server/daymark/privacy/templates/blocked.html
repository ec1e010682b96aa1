{% extends "base.html" %} {% block content %}
<h1>{{ translate("blocked_title") }}</h1>
<p>{{ translate("blocked_text") }}</p>
<section>
  {% for workplace in deletion.workplaces %} {% if workplace.open_shift_date %}
  <h2>{{ translate("open_shift_title", workplace=workplace.name) }}</h2>
  <p>{{ translate("open_shift_text", date=format_date(workplace.open_shift_date)) }}</p>
  {% endif %} {% if workplace.needs_handover %}
  <h2>{{ translate("handover_title", workplace=workplace.name) }}</h2>
  <p>{{ translate("handover_text") }}</p>
  {% endif %} {% endfor %}
</section>
<p><a href="">{{ translate("start_again") }}</a></p>
{% endblock %}
