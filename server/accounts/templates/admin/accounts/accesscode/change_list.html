{% extends "admin/change_list.html" %}

{% block object-tools-items %}
  {% if has_add_permission %}
    <li><a href="{% url 'admin:accounts_accesscode_generate' %}">Generate a batch</a></li>
  {% endif %}
  {{ block.super }}
{% endblock %}
