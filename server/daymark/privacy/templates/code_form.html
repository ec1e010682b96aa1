{% extends "base.html" %} {% block content %}
<h1>{{ translate("code_title") }}</h1>
<p>{{ translate("code_text", email=email) }}</p>
<form method="post">
  <input name="email" type="hidden" value="{{ email }}" />
  <label for="code">{{ translate("code_label") }}</label>
  <input
    id="code"
    name="code"
    inputmode="numeric"
    autocomplete="one-time-code"
    aria-describedby="error"
    required
  />
  <p id="error" role="alert">{% if error %}{{ translate(error) }}{% endif %}</p>
  <button name="action" value="request" class="danger">{{ translate("request") }}</button>
  <button name="action" value="cancel" class="secondary">{{ translate("cancel") }}</button>
  <button name="action" value="send_code" class="plain" formnovalidate>
    {{ translate("resend_code") }}
  </button>
</form>
{% include "consequences.html" %} {% endblock %}
