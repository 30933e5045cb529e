{% extends "accounts/base.html" %}
{% load i18n %}

{% block content %}
  {% if validlink %}
    <h1>{% translate "Choose a new password" %}</h1>
    <p>{% translate "Your diary stays on your phone, just as it is." %}</p>
    <form method="post" novalidate>
      {% csrf_token %}
      {% for field in form %}
        <div class="field">
          <label for="{{ field.id_for_label }}">{{ field.label }}</label>
          {{ field }}
          {% if field.errors %}
            <p class="error" id="{{ field.auto_id }}_error" role="alert">
              <svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="9"/><path d="M12 7.5v5M12 16.5v.01"/></svg>
              {{ field.errors.0 }}
            </p>
          {% endif %}
          {% if field.help_text %}
            <p id="{{ field.auto_id }}_helptext">{{ field.help_text }}</p>
          {% endif %}
        </div>
      {% endfor %}
      <button type="submit">{% translate "Save password" %}</button>
    </form>
  {% else %}
    <div class="status warning">
      <svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="9"/><path d="M12 7v5l3 2"/></svg>
      <h1>{% translate "This link no longer works" %}</h1>
      <p>{% translate "A link works once, for one hour. For a new one, open Ebba and tap “Forgot password?”." %}</p>
    </div>
  {% endif %}
{% endblock %}
