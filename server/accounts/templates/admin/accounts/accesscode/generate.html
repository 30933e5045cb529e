{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'admin/css/forms.css' %}">
{% endblock %}

{% block breadcrumbs %}
  <div class="breadcrumbs">
    <a href="{% url 'admin:index' %}">Home</a> ›
    <a href="{% url 'admin:accounts_accesscode_changelist' %}">Access codes</a> ›
    {{ title }}
  </div>
{% endblock %}

{% block content %}
  <form method="post">
    {% csrf_token %}
    <p>Each click on the button creates new codes and downloads them as a CSV file.</p>
    <fieldset class="module aligned">
      {% for field in form %}
        <div class="form-row{% if field.errors %} errors{% endif %}">
          {{ field.errors }}
          <div class="flex-container">{{ field.label_tag }}{{ field }}</div>
        </div>
      {% endfor %}
    </fieldset>
    <div class="submit-row"><input type="submit" class="default" value="Generate and download"></div>
  </form>
{% endblock %}
