<!doctype html>
<html lang="{{ language }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
{% if share %}
<title>{{ share.title }} · Roundcall</title>
{% include "events/social_preview.html" %}
{% else %}
<title>Roundcall</title>
{% endif %}
<link rel="stylesheet" href="/static/fonts.css">
<style>
  :root { --background: #f5f7fa; --card: #fff; --text: #111; --secondary: #5f6368; --border: #e5e7eb; }
  @media (prefers-color-scheme: dark) {
    :root { --background: #000; --card: #111; --text: #fff; --secondary: #a0aab5; --border: #2b2b2b; }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    display: grid; place-content: center; grid-template-columns: minmax(0, 480px); gap: 16px;
    min-height: 100vh; padding: 16px; background: var(--background); color: var(--text);
    font: 16px/1.4 Outfit, system-ui, sans-serif; overflow-wrap: anywhere;
  }
  main { overflow: hidden; border: 1px solid var(--border); border-radius: 20px; background: var(--card); }
  header { display: grid; align-content: end; gap: 8px; min-height: 220px; padding: 20px; color: #fff; }
  h1 { font-size: min(28px, 7.5vw); line-height: 1.15; word-break: auto-phrase; }
  section, dl { display: grid; gap: 16px; }
  section { padding: 20px; }
  dt, .note, footer { color: var(--secondary); font-size: 14px; }
  dd { font-weight: 600; text-wrap: balance; }
  footer { text-align: center; text-wrap: balance; }
  .chips { display: flex; flex-wrap: wrap; gap: 6px; }
  .chips span { padding: 4px 12px; border-radius: 99px; background: rgb(0 0 0 / 45%); font-size: 12px; font-weight: 600; }
  .description { white-space: pre-line; }
  .button { padding: 15px; border-radius: 14px; background: #fc0; color: #000; font-weight: 700; text-align: center; text-decoration: none; }
  .missing { justify-items: center; gap: 8px; padding: 40px 20px; text-align: center; text-wrap: balance; }
  .missing h1 { font-size: 24px; }
  .missing svg {
    width: 80px; margin-bottom: 16px; padding: 16px; border-radius: 24px; background: #fc0; rotate: -8deg;
    fill: none; stroke: #000; stroke-width: 2.5; stroke-linecap: round;
  }
  {% if share %}
  header {
    background: linear-gradient(transparent, rgb(0 0 0 / 45%)),
      repeating-linear-gradient(114deg, transparent 0 36px, rgb(255 255 255 / 8%) 36px 64px),
      linear-gradient(135deg, {{ share.gradient | join(", ") }});
  }
  {% endif %}
</style>
</head>
<body>
<main>
  {% if share %}
  <header>
    <p class="chips">
      <span>{{ share.game_title }}</span>
      {% if share.details %}<span>{{ share.details.format }}</span>{% endif %}
      {% if share.status != "published" %}<span>{{ translate("events.status_" ~ share.status) }}</span>{% endif %}
    </p>
    <h1>{{ share.title }}</h1>
  </header>
  <section>
    <dl>
      <div><dt>{{ translate("events.when") }}</dt><dd>{{ share.start }}</dd></div>
      {% if share.details %}
      {% if share.details.venue %}
      <div><dt>{{ translate("events.where") }}</dt><dd>{{ share.details.venue }}</dd></div>
      {% endif %}
      <div>
        <dt>{{ translate("events.players") }}</dt>
        <dd>{{ share.details.approved_count }} / {{ share.details.max_participants }}</dd>
      </div>
      {% endif %}
      {% if share.organizer_name %}
      <div><dt>{{ translate("events.hosted_by") }}</dt><dd>{{ share.organizer_name }}</dd></div>
      {% endif %}
    </dl>
    <a class="button" href="{{ share.app_url }}">{{ translate("events.open_app") }}</a>
    {% if share.visibility == "invite" %}
    <p class="note">{{ translate("events.invite_only") }}</p>
    {% endif %}
    {% if share.details and share.details.description %}
    <p class="description">{{ share.details.description }}</p>
    {% endif %}
  </section>
  {% else %}
  <section class="missing">
    <svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="10.5" cy="10.5" r="6"/><path d="m15 15 5 5"/></svg>
    <h1>{{ translate("events.not_found_title") }}</h1>
    <p class="note">{{ translate("events.not_found_message") }}</p>
  </section>
  {% endif %}
</main>
<footer>{{ translate("events.tagline") }}</footer>
</body>
</html>
