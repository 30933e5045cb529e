{% extends "admin/base_site.html" %}
{% load static %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="icon" href="{% static 'core/icon.svg' %}">
  <link rel="stylesheet" href="{% static 'core/console.css' %}">
{% endblock %}

{% block branding %}{% include "core/logo.svg" %}{{ block.super }}{% endblock %}
