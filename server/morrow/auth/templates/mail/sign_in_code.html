<!doctype html>
{# Mail clients support only tables and inline styles. #}
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Your Morrow code</title>
  </head>
  <body style="margin: 0; background: #2e3250">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0"
           style="background: #2e3250; font-family: Figtree, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px">
            <tr>
              <td align="center" style="padding-bottom: 24px; color: #ffead7; font-size: 20px; font-weight: 800">
                <span style="display: inline-block; width: 12px; height: 16px; margin-right: 4px; border: 2px solid #ffead7; border-radius: 8px 8px 3px 3px; vertical-align: -3px"></span>
                Morrow
              </td>
            </tr>
            <tr>
              <td align="center"
                  style="padding: 32px 24px; border-radius: 20px; background: #ffffff; color: #1d1f33; font-size: 15px; line-height: 22px">
                <h1 style="margin: 0 0 20px; font-size: 24px; line-height: 30px">Here’s your code</h1>
                <p style="margin: 0 0 20px; padding: 20px 0; border-radius: 14px; background: #f4f3f8; font-size: 32px; font-weight: 800; letter-spacing: 8px; line-height: 36px">{{ code }}</p>
                <p style="margin: 0 0 12px">
                  Enter it where you asked for it. It works once, for the next {{ lifetime_minutes }} minutes.
                </p>
                <p style="margin: 0; color: #62657d">Keep it to yourself: we will never ask you for it.</p>
              </td>
            </tr>
            <tr>
              <td align="center" style="padding: 20px 16px 0; color: #c9cbe0; font-size: 13px; line-height: 19px">
                Didn’t ask for a code? You can ignore this email. Nothing happens without it.<br><br>
                {{ settings.operator_name }} ·
                <a href="mailto:{{ settings.operator_email }}" style="color: #ffead7">{{ settings.operator_email }}</a>
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
