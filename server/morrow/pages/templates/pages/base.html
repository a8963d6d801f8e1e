<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#3e4260">
    <title>{% block title %}{% endblock %} · Morrow</title>
    <link rel="icon" href="{{ url_for('pages.static', filename='arch.svg') }}">
    <link rel="stylesheet" href="{{ url_for('pages.static', filename='pages.css') }}">
  </head>
  <body>
    <header>
      <img src="{{ url_for('pages.static', filename='arch.svg') }}" alt="" width="24" height="24">
      Morrow
    </header>
    <main>
      <h1>{{ self.title() }}</h1>
      <p class="lead">{% block lead %}{% endblock %}</p>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <nav aria-label="Pages">
        <a href="{{ url_for('pages.show_terms') }}">Terms</a>
        <a href="{{ url_for('pages.show_privacy_policy') }}">Privacy</a>
        <a href="{{ url_for('pages.account_deletion.show_email_form') }}">Delete account</a>
      </nav>
      <p>
        Morrow is run by {{ settings.operator_name }}.<br>
        <a href="mailto:{{ settings.operator_email }}">{{ settings.operator_email }}</a>
      </p>
    </footer>
  </body>
</html>
