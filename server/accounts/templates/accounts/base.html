{% load i18n static %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% translate "New password" %} · Ebba</title>
    <link rel="icon" href="{% static 'core/icon.svg' %}">
    <link rel="stylesheet" href="{% static 'accounts/password_reset.css' %}">
  </head>
  <body>
    <header>{% include "core/logo.svg" %}Ebba</header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
