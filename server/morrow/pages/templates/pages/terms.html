{% extends "pages/base.html" %}
{% block title %}Terms of use{% endblock %}
{% block lead %}
  The agreement between you and {{ settings.operator_name }} (“we”) when you use Morrow.
{% endblock %}
{% block content %}
  <section class="card accent">
    <h2>A compass, not a forecast</h2>
    <p>
      Portraits are AI-generated illustrations of where a week of habits points. They are not
      photographs or predictions, and nothing in Morrow is medical, dermatological or clinical
      advice. For questions about your health, talk to a professional.
    </p>
  </section>

  <section class="card">
    <h2>Your account</h2>
    <p>
      You must be 18 or older. You sign in with a code that we email you, so keep your mailbox
      secure and your codes to yourself.
    </p>
  </section>

  <section class="card">
    <h2>Your photo and your logs</h2>
    <p>
      They stay yours. You allow us to store and process them only to run Morrow for you, as the
      <a href="{{ url_for('.show_privacy_policy') }}">privacy policy</a> describes. You may keep and
      share your portraits; please don’t pass one off as a real photograph.
    </p>
    <p>
      Upload only a photo of yourself. Don’t upload anything unlawful, try to reach another
      person’s account, or disrupt the service. If a portrait upsets you, report it in the app.
    </p>
  </section>

  <section class="card">
    <h2>Free and Pro</h2>
    <ul>
      <li>
        Logging, exporting your logs and the 1-year Prediction are free. Your first two reveals also
        show Worst and Best.
      </li>
      <li>
        Pro adds Worst and Best every week, 5-year and 10-year portraits, higher resolution, deep
        dives and revisions. New portraits need your photo and your consent, with or without Pro.
      </li>
      <li>
        The App Store or Google Play bills you, at the price shown before you buy, and handles
        refunds.
      </li>
      <li>
        Monthly and annual plans renew automatically until you cancel in your store account, at
        least 24 hours before the period ends. Lifetime is one payment, for as long as we run Morrow.
      </li>
      <li>When Pro ends, its features lock. Nothing is deleted because of it.</li>
    </ul>
  </section>

  <section class="card">
    <h2>Leaving</h2>
    <p>
      You can <a href="{{ url_for('.account_deletion.show_email_form') }}">delete your account</a>
      at any time. That doesn’t cancel a subscription. We may close an account that breaks these
      terms.
    </p>
  </section>

  <section class="card">
    <h2>Our responsibility</h2>
    <p>
      We work to keep Morrow running, but a portrait can be late or look unlike you. As far as the
      law allows, Morrow is provided as it is, and we are not liable for decisions based on a
      portrait. Your rights as a consumer are not affected.
    </p>
    <p>When these terms change, the new version appears on this page.</p>
  </section>
{% endblock %}
