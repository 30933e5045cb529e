{% extends "accounts/base.html" %}
{% load i18n %}

{% block content %}
  <div class="status">
    <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M5 13l4 4L19 7"/></svg>
    <h1>{% translate "Your password is changed" %}</h1>
    <p>{% translate "Go back to Ebba and sign in with your new password. You can close this page." %}</p>
  </div>
{% endblock %}
