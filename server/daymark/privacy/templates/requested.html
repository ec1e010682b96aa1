{% extends "base.html" %} {% block content %}
<h1>{{ translate("requested_title") }}</h1>
<p>{{ translate("requested_text", date=format_date(deletion.erasure_date)) }}</p>
<section>
  <h2>{{ translate("erased_title") }}</h2>
  <p>{{ translate("erased_text") }}</p>
  {% for workplace in deletion.workplaces %}
  <h2>{{ workplace.name }}</h2>
  <p>{{ translate("workplace_keeps", date=format_date(workplace.purge_date)) }}</p>
  {% endfor %}
</section>
{% endblock %}
