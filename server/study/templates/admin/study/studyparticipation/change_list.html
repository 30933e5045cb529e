{% extends "admin/change_list.html" %}

{% block object-tools-items %}
  {% if perms.study.export_study %}
    <li><a href="{% url 'admin:study_export' %}">Download study export</a></li>
  {% endif %}
{% endblock %}
