<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Morrow dev server</title>
    <style>
      body {
        font: 16px/1.5 system-ui;
        margin: 0 auto;
        max-width: 48rem;
        overflow-wrap: anywhere;
        padding: 1rem;
      }
      button {
        margin-bottom: 0.25rem;
        min-height: 44px;
      }
    </style>
  </head>
  <body>
    <h1>Morrow dev server</h1>
    <p><a href="/dev">Refresh</a></p>

    <h2>Sign-in codes</h2>
    {% for email, code in codes | dictsort %}
    <p>{{ email }}: <strong>{{ code }}</strong></p>
    {% else %}
    <p>None yet. Ask for a code in the app, then refresh.</p>
    {% endfor %}

    <h2>Newest accounts</h2>
    {% for email in emails %}
    <section data-email="{{ email }}">
      <h3>{{ email }}</h3>
      <button data-action="closeWeek">Close the week</button>
      <button data-action="grantPro">Grant Pro</button>
      <button data-action="lapsePro">Let Pro lapse</button>
      <button data-action="failModel">Fail the next 4 model calls</button>
      <button data-action="restoreModel">Stop failing</button>
      <button data-action="showCallCounts">Show call counts</button>
      <p><output></output></p>
    </section>
    {% endfor %}

    <script>
      function sendJson(method, path, body) {
        const headers = { 'Content-Type': 'application/json' };
        return fetch(path, { method, headers, body: JSON.stringify(body) });
      }

      const actions = {
        closeWeek: (email) => sendJson('POST', '/dev/close-week', { email }),
        grantPro: (email) => sendJson('PUT', '/dev/entitlement', { email, plan: 'monthly' }),
        lapsePro: (email) => sendJson('PUT', '/dev/entitlement', { email, plan: null }),
        failModel: (email) => sendJson('PUT', '/dev/image-model', { email, failureCount: 4 }),
        restoreModel: (email) => sendJson('PUT', '/dev/image-model', { email, failureCount: 0 }),
        showCallCounts: (email) => fetch(`/dev/call-counts?${new URLSearchParams({ email })}`),
      };

      for (const button of document.querySelectorAll('button')) {
        button.addEventListener('click', async () => {
          const section = button.closest('section');
          const output = section.querySelector('output');
          try {
            const response = await actions[button.dataset.action](section.dataset.email);
            output.value = `${button.textContent}: ${(await response.text()) || 'done'}`;
          } catch (error) {
            output.value = `${button.textContent}: ${error.message}`;
          }
        });
      }
    </script>
  </body>
</html>
