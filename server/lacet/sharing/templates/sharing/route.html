{% extends "sharing/base.html" %}

{% set sport_label = {"hike": "Randonnée", "trail": "Trail", "bike": "Vélo", "other": "Autre"}[route.sport] %}
{% set kind_label = {"planned": "Itinéraire", "recorded": "Sortie"}[route.kind] %}
{% set author_name = route.author.display_name or "un membre de Lacet" %}
{% set distance = route.distance_m | distance %}
{% set climb = route.climb_m | elevation %}

{% macro statistic(label, quantity) %}
  <div>
    <dt>{{ label }}</dt>
    <dd>{% if quantity %}{{ quantity.value }}<small>&nbsp;{{ quantity.unit }}</small>{% else %}—{% endif %}</dd>
  </div>
{% endmacro %}

{% block title %}{{ route.name }}{% endblock %}

{% block head %}
  <link rel="stylesheet" href="{{ url_for('sharing.static', filename='route.css') }}" />
  <meta property="og:type" content="website" />
  <meta property="og:site_name" content="Lacet" />
  <meta property="og:locale" content="fr_FR" />
  <meta property="og:title" content="{{ route.name }}" />
  <meta property="og:description" content="{{ sport_label }} · {{ distance }}{% if climb %} · D+&nbsp;{{ climb }}{% endif %}" />
  <meta property="og:url" content="{{ origin }}{{ url_for('sharing.get_share_page', token=token) }}" />
  <meta property="og:image" content="{{ origin }}{{ url_for('sharing.get_share_picture', token=token, name='preview') }}" />
  <meta property="og:image:width" content="{{ picture_sizes.preview.width }}" />
  <meta property="og:image:height" content="{{ picture_sizes.preview.height }}" />
  <meta name="twitter:card" content="summary_large_image" />
{% endblock %}

{% block main %}
  <main class="route">
    <img
      class="map"
      src="{{ url_for('sharing.get_share_picture', token=token, name='map') }}"
      alt="Le tracé du parcours sur la carte topographique"
      width="{{ picture_sizes.map.width }}"
      height="{{ picture_sizes.map.height }}"
    />

    <article class="details">
      <header>
        <p class="overline">{{ sport_label }} · {{ kind_label }}</p>
        <h1{% if route.name | length > 40 %} class="long-name"{% endif %}>{{ route.name }}</h1>
        <p class="author">
          {% if route.author.photo_path %}
            <img class="avatar" src="{{ route.author.photo_path }}" alt="" />
          {% elif route.author.display_name %}
            <span class="avatar" aria-hidden="true">{{ author_name | first | upper }}</span>
          {% endif %}
          Partagé par {{ author_name }}
        </p>
      </header>

      <dl class="statistics">
        {{ statistic("Distance", distance) }}
        {{ statistic("Montée", climb) }}
        {{ statistic("Descente", route.descent_m | elevation) }}
        {% if profile %}{{ statistic("Point haut", profile.max_elevation_m | elevation) }}{% endif %}
      </dl>

      {% if route.waypoints | selectattr("has_alpine_section") | list %}
        <p class="warning">Passage alpin (T4 ou plus)&nbsp;: terrain exposé, expérience requise.</p>
      {% endif %}

      {% if profile %}{% include "sharing/profile.html" %}{% endif %}

      <nav class="actions" aria-label="Emporter ce parcours">
        <a class="button primary" href="lacet://s/{{ token }}">
          <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M20 4 4 11.5h8.5V20z" fill="currentColor" /></svg>
          Ouvrir dans Lacet
        </a>
        <a class="button" href="{{ url_for('sharing.get_share_gpx', token=token) }}" download>
          <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 4v11m-5-5 5 5 5-5M5 20h14" /></svg>
          Télécharger le GPX
        </a>
      </nav>

      {% if route.description %}<p class="description">{{ route.description }}</p>{% endif %}
    </article>

    {% if route.photo_paths %}
      <section class="photos" aria-label="Photos">
        {% for photo_path in route.photo_paths %}
          <a href="{{ photo_path }}">
            <img src="{{ photo_path }}" alt="Photo {{ loop.index }} sur {{ loop.length }}" loading="lazy" />
          </a>
        {% endfor %}
      </section>
    {% endif %}
  </main>
{% endblock %}
