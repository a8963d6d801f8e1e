{% extends "pages/base.html" %}
{% block title %}Delete your account{% endblock %}
{% block lead %}
  This removes your photo, portraits, logs and settings for good. You don’t need the app to do it.
{% endblock %}
{% block content %}
  <form class="card" method="post" action="{{ url_for('.request_deletion_code') }}">
    <label for="email">The email you sign in with</label>
    <input id="email" name="email" type="email" value="{{ email }}" autocomplete="email" required
           {% if error_text %}aria-invalid="true" aria-describedby="error"{% endif %}>
    {% if error_text %}<p id="error" class="error" role="alert">{{ error_text }}</p>{% endif %}
    <button>Email me a code</button>
    <p>Nothing is deleted until you enter the code.</p>
  </form>
  {% include "pages/delete_account/billing_notice.html" %}
{% endblock %}
