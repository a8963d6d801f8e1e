{% extends "pages/base.html" %}
{% block title %}Check your email{% endblock %}
{% block lead %}
  We sent a code to <strong>{{ email }}</strong>. It works for {{ code_lifetime_minutes }} minutes.
{% endblock %}
{% block content %}
  <form class="card" method="post" action="{{ url_for('.confirm_deletion') }}">
    <label for="code">Six-digit code</label>
    <input id="code" name="code" class="code" inputmode="numeric" autocomplete="one-time-code" required
           {% if error_text %}aria-invalid="true" aria-describedby="error"{% endif %}>
    {% if error_text %}<p id="error" class="error" role="alert">{{ error_text }}</p>{% endif %}
    <input name="email" type="hidden" value="{{ email }}">
    <p>Your photo, portraits and logs will be deleted. This can’t be undone.</p>
    <button class="destructive">Delete my account</button>
    <button class="secondary" formaction="{{ url_for('.request_deletion_code') }}" formnovalidate>
      Send a new code
    </button>
  </form>
  {% include "pages/delete_account/billing_notice.html" %}
{% endblock %}
