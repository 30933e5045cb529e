{% load i18n %}{% get_current_language as language %}<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
  </head>
  {# Email clients ignore external style sheets. #}
  <body style="margin: 0; padding: 32px 16px; background: #FAF7F3; color: #241F2B; font: 17px/26px Roboto, Helvetica, Arial, sans-serif">
    <div style="max-width: 440px; margin: 0 auto; padding: 24px; border: 1px solid #EAE5E0; border-radius: 16px; background: #FFFFFF">
      <p style="margin: 0 0 24px; color: #0E5F72; font-size: 26px; font-weight: 700">Ebba</p>
      <h1 style="margin: 0 0 8px; font-size: 22px">{% translate "Choose a new password" %}</h1>
      <p style="margin: 0 0 24px">{% translate "You asked to reset your Ebba password. The link below works once, for one hour." %}</p>
      <a href="{{ reset_url }}" style="display: block; padding: 13px; border-radius: 12px; background: #0E5F72; color: #FFFFFF; font-size: 15px; font-weight: 500; text-align: center; text-decoration: none">{% translate "Reset password" %}</a>
      <p style="margin: 24px 0 0; color: #5C5661; font-size: 14px; line-height: 20px">{% translate "If this wasn’t you, you can ignore this email. Your password stays the same." %}</p>
    </div>
  </body>
</html>
