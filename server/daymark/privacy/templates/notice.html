{% extends "base.html" %} {% block content %}
<h1>{{ translate(notice ~ "_title") }}</h1>
<p>{{ translate(notice ~ "_text", email=email) }}</p>
<p><a href="">{{ translate("start_again") }}</a></p>
{% endblock %}
