<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ translate("title") }}</title>
    <style>
      {% include "page.css" %}
    </style>
  </head>
  <body>
    <main>
      <p class="brand">Daymark</p>
      {% block content %}{% endblock %}
      <footer>
        {{ translate("support") }}
        <a href="mailto:{{ support_email }}">{{ support_email }}</a>
      </footer>
    </main>
  </body>
</html>
