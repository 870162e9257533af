/** The form has no action, so it posts to the page's own URL, with the authorization request. */
export const CONSENT_PAGE = `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Fake Amazon sign-in</title>
  <style>
    body { margin: 0; background: white; color: #12141c; font: 16px/22px system-ui, sans-serif; }
    header { padding: 12px 24px; background: #fff0e6; color: #9a3412; font-size: 14px; }
    form { display: grid; gap: 12px; max-width: 360px; margin: auto; padding: 32px 24px; }
    h1 { margin: 0; font-size: 24px; line-height: 30px; }
    p { margin: 0 0 16px; color: #5f6577; }
    button { height: 48px; border: 0; border-radius: 24px; background: #eff1f6; font: inherit; }
    button[value='allow'] { background: #ffd814; }
  </style>
  <header><b>This is not Amazon.</b> It is a fake for development, and needs no password.</header>
  <form method="post">
    <h1>Fake Amazon sign-in</h1>
    <p>All One Messenger would like to use Alexa with your account.</p>
    <button name="decision" value="allow">Allow</button>
    <button name="decision" value="deny">Deny</button>
  </form>
</html>`;
