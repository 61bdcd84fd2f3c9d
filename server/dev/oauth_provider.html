<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Local ID</title>
    <style>
      form { display: grid; gap: 12px; max-width: 320px; margin: 48px auto; font: 16px system-ui; }
      input, button { padding: 12px; font: inherit; }
    </style>
  </head>
  <body>
    <form method="post">
      <h1>Local ID</h1>
      <p>A development provider. Any address signs in.</p>
      <label for="email">Email</label>
      <input id="email" name="email" type="email" required />
      <button>Continue</button>
      <button name="is_cancelled" value="true" formnovalidate>Cancel</button>
    </form>
  </body>
</html>
