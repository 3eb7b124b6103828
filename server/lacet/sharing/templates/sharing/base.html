<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="robots" content="noindex" />
    <meta name="color-scheme" content="light dark" />
    <title>{% block title %}{% endblock %} · Lacet</title>
    <link rel="icon" href="{{ url_for('sharing.static', filename='logo.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('sharing.static', filename='base.css') }}" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="brand">
      <img src="{{ url_for('sharing.static', filename='logo.svg') }}" alt="" width="36" height="36" />
      Lacet
    </header>
    {% block main %}{% endblock %}
    <footer>
      Avec Lacet, tracez vos itinéraires sur la carte topographique et suivez-les sans réseau.
    </footer>
  </body>
</html>
