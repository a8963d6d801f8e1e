{% extends "pages/base.html" %}
{% block title %}Privacy policy{% endblock %}
{% block lead %}
  You trust Morrow with your face. Here is what {{ settings.operator_name }} (“we”) does with it,
  and with everything else.
{% endblock %}
{% block content %}
  <section class="card accent">
    <h2>In short</h2>
    <ul>
      <li>Your photo leaves your phone only after you say yes.</li>
      <li>It makes your portraits and nothing else. It is never sold or used for training.</li>
      <li>There are no ads and no third-party analytics.</li>
      <li>You can delete your photo, portraits or account at any time.</li>
    </ul>
  </section>

  <section class="card">
    <h2>Your face data</h2>
    <dl>
      <dt>What it is</dt>
      <dd>
        The one photo you give us, without its location or camera details, and the portraits made
        from it. We check that the photo shows a face. We make no faceprint and never identify anyone.
      </dd>
      <dt>How it is used</dt>
      <dd>Only to make your portraits and show them to you.</dd>
      <dt>Who receives it</dt>
      <dd>
        {{ settings.image_model_provider }}, which runs the image model for us. It gets your photo
        and a description of your week’s sleep, exercise and water, without your email or account ID.
      </dd>
      <dt>When it is sent</dt>
      <dd>
        On Sunday at 7 PM, when you upgrade to Pro, and when you ask for a portrait. Turn off AI
        portraits in Settings and nothing more is sent. Your photo and portraits then stay until you
        delete them.
      </dd>
      <dt>Where it is stored</dt>
      <dd>In our private storage, and on your phone so that you can look at it offline.</dd>
      <dt>How long we keep it</dt>
      <dd>
        Until you delete it or your account, and no longer than {{ face_data_retention_days }} days
        after you last signed in. Replacing your photo deletes the old one.
      </dd>
    </dl>
  </section>

  <section class="card">
    <h2>Everything else we keep</h2>
    <dl>
      <dt>Your account</dt>
      <dd>
        Your email address, time zone, reminder time, targets, consent choice, last sign-in, and any
        portrait reports you send. Kept until you delete your account.
      </dd>
      <dt>Your logs</dt>
      <dd>
        Sleep, exercise and water, and each week’s totals. A log you delete is hidden and kept, so
        that Undo works and your phones agree. All of it goes when you delete your account.
      </dd>
      <dt>Signed-in phones</dt>
      <dd>
        A session and, if you allow notifications, a push token. Kept until you sign out, or for
        {{ token_lifetime_days }} days.
      </dd>
      <dt>Purchases</dt>
      <dd>
        The store’s reference, the plan and its dates, never your card. After you delete your
        account we keep this without the link to you, so that you can restore the purchase.
      </dd>
      <dt>Crash reports</dt>
      <dd>The kind of error, where in our code it happened and the app version. Not who you are.</dd>
      <dt>Your IP address</dt>
      <dd>Held briefly to limit abuse, and not saved with your account.</dd>
    </dl>
  </section>

  <section class="card">
    <h2>Who else is involved</h2>
    <p>
      Our hosting provider stores data for us, and our email provider delivers your sign-in codes.
      Apple or Google delivers notifications, which say only that a portrait is ready, and handles
      purchases, which carry your random account ID. These pages set no cookies.
    </p>
  </section>

  <section class="card">
    <h2>Your choices</h2>
    <p>
      In Settings you can export your logs, withdraw consent, and delete your photo, portraits or
      account. You can also
      <a href="{{ url_for('.account_deletion.show_email_form') }}">delete your account here</a>,
      without the app.
    </p>
    <p>
      For a copy of your data, a correction or any question, write to
      <a href="mailto:{{ settings.operator_email }}">{{ settings.operator_email }}</a>. You can also
      complain to your data protection authority. Morrow is for adults.
    </p>
  </section>
{% endblock %}
