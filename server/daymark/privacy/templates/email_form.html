{% extends "base.html" %} {% block content %}
<h1>{{ translate("title") }}</h1>
<p>{{ translate("introduction") }}</p>
<form method="post">
  <label for="email">{{ translate("email_label") }}</label>
  <input
    id="email"
    name="email"
    type="email"
    autocomplete="email"
    value="{{ email }}"
    aria-describedby="error"
    required
  />
  <p id="error" role="alert">{% if error %}{{ translate(error) }}{% endif %}</p>
  <button>{{ translate("send_code") }}</button>
</form>
{% include "consequences.html" %} {% endblock %}
