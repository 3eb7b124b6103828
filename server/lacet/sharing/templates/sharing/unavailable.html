{% extends "sharing/base.html" %}

{% block title %}Parcours indisponible{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{{ url_for('sharing.static', filename='unavailable.css') }}" />
{% endblock %}

{% block main %}
  <main class="unavailable">
    <svg viewBox="-160 -100 320 205" aria-hidden="true">
      {% for scale in (1, 0.87, 0.74, 0.61, 0.48, 0.36) %}
        <path
          class="contour"
          transform="scale({{ scale }})"
          d="M-146 4c0-46 34-90 90-90 30 0 44 5 66 3 26-2 50-8 78-4 36 6 56 40 56 76 0 44-44 58-78 74C48 79 26 100-16 100-66 100-146 62-146 4z"
        />
      {% endfor %}
      <path class="trail" d="M-108 98 6 85c12-2 12-10 0-13l-48-11c-9-2-9-9 0-11l34-8" />
      <circle class="badge" r="32" />
      <g class="icon">
        <path d="M0 14s-10-10-10-17a10 10 0 0 1 20 0c0 7-10 17-10 17z" />
        <path d="m-14-14 28 28" />
      </g>
    </svg>
    <h1>Parcours indisponible</h1>
    <p>
      Ce lien a été désactivé, ou le parcours a été supprimé. Demandez un nouveau lien à la personne
      qui vous l’a envoyé.
    </p>
  </main>
{% endblock %}
