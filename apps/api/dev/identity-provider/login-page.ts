export const LOGIN_PAGE_HTML = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Local provider</title>
    <style>
      body { max-width: 22rem; margin: 3rem auto; padding: 0 1.25rem; font: 1rem/1.5 system-ui, sans-serif; }
      form { display: grid; gap: 0.75rem; }
      input, button { padding: 0.75rem; border: 1px solid gray; border-radius: 0.75rem; font: inherit; }
      button { border: 0; background: #1e5a42; color: white; font-weight: 600; }
    </style>
  </head>
  <body>
    <main>
      <h1>Local provider</h1>
      <p>For development only. Any email address signs in, without a password.</p>
      <form method="post">
        <label for="email">Email</label>
        <input id="email" name="email" type="email" value="provider@example.com" required />
        <button>Continue</button>
      </form>
    </main>
  </body>
</html>`;
