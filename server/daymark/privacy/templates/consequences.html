<section>
  {% for topic in ["locked", "erased", "kept"] %}
  <h2>{{ translate(topic ~ "_title") }}</h2>
  <p>{{ translate(topic ~ "_text") }}</p>
  {% endfor %}
</section>
