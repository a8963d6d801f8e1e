{% extends "pages/base.html" %}
{% block title %}{{ "Your account is deleted" if account_existed else "Nothing to delete" }}{% endblock %}
{% block lead %}
  {% if account_existed %}
    Your photo, portraits and logs are gone from Morrow. A phone that is still signed in clears its
    own copy the next time you open the app online.
  {% else %}
    There is no Morrow account for <strong>{{ email }}</strong>. If you signed in with another
    address, <a href="{{ url_for('.show_email_form') }}">try that one</a>.
  {% endif %}
{% endblock %}
{% block content %}
  {% include "pages/delete_account/billing_notice.html" %}
{% endblock %}
