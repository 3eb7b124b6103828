{# Only the inner svg is stretched, so that labels keep their size at any width. #}
<figure class="profile">
  <svg role="img" aria-label="Profil altimétrique">
    <linearGradient id="profile-fill" x2="0" y2="1">
      <stop offset="0" stop-opacity="0.34" />
      <stop offset="1" stop-opacity="0.03" />
    </linearGradient>
    {% for tick in profile.elevation_ticks %}
      {% set y = tick.position_percent | round(1) %}
      <line x2="100%" y1="{{ y }}%" y2="{{ y }}%" />
      <text x="-8" y="{{ y }}%" dy="4" text-anchor="end">{{ tick.label }}</text>
    {% endfor %}
    <svg viewBox="0 0 100 100" preserveAspectRatio="none">
      <polygon points="0,100 {{ profile.svg_points }} 100,100" fill="url(#profile-fill)" />
      <polyline points="{{ profile.svg_points }}" />
    </svg>
    {% for tick in profile.distance_ticks %}
      <text x="{{ tick.position_percent | round(1) }}%" y="100%" dy="20" text-anchor="middle">{{ tick.label }}</text>
    {% endfor %}
    <text x="100%" y="100%" dy="20" text-anchor="end">{{ route.distance_m | distance }}</text>
  </svg>
</figure>
