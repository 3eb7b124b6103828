{#- Mail clients need tables and inline styles. Nothing is loaded from a server. -#}
{%- set body_font = "Barlow, -apple-system, Roboto, Helvetica, Arial, sans-serif" -%}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ texts.title }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .canvas { background: #0e100f !important; }
        .card { background: #181b19 !important; border-color: #343a35 !important; }
        .primary { color: #f5f6f3 !important; }
        .secondary { color: #c4cac5 !important; border-color: #343a35 !important; }
        .code { background: #3a2318 !important; color: #eba581 !important; }
      }
    </style>
  </head>
  <body class="canvas" style="margin: 0; background: #f7f7f4">
    <table class="canvas" role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #f7f7f4">
      <tr>
        <td align="center" style="padding: 32px 16px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 460px; font-family: {{ body_font }}; font-size: 16px; line-height: 22px">
            <tr>
              <td width="56" style="padding-bottom: 20px">
                <img src="cid:{{ logo_content_id }}" width="44" height="44" alt="" style="display: block; border-radius: 12px">
              </td>
              <td class="primary" style="padding-bottom: 20px; color: #141714; font-size: 26px; font-weight: 700">Lacet</td>
            </tr>
            <tr>
              <td class="card" colspan="2" style="padding: 28px 24px; background: #ffffff; border: 1px solid #dfe1dc; border-radius: 18px">
                <h1 class="primary" style="margin: 0 0 8px; color: #141714; font-size: 22px; line-height: 28px">{{ texts.title }}</h1>
                <p class="secondary" style="margin: 0 0 20px; color: #4f5752">{{ texts.instruction }}</p>
                <p class="code" style="margin: 0 0 20px; padding: 18px 0 18px 8px; background: #f7e9e1; border-radius: 14px; color: #9a4522; font-size: 38px; font-weight: 700; line-height: 44px; letter-spacing: 8px; text-align: center">{{ code }}</p>
                <p class="secondary" style="margin: 0 0 20px; color: #4f5752">{{ texts.validity.format(minutes=lifetime_minutes) }}</p>
                <p class="secondary" style="margin: 0; padding-top: 20px; border-top: 1px solid #dfe1dc; color: #656d67; font-size: 14px; line-height: 19px">{{ texts.unexpected_notice }}</p>
              </td>
            </tr>
            <tr>
              <td class="secondary" colspan="2" align="center" style="padding-top: 20px; color: #656d67; font-size: 14px">{{ texts.tagline }}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
