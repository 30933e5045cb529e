{% extends "admin/login.html" %}

{% block content %}
  <p class="errornote">Too many sign-in attempts. Please try again later.</p>
{% endblock %}
