{% import "matches/parts.html" as parts with context %}
<!doctype html>
<html lang="{{ page.language }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>{{ share.title }} · Roundcall</title>
{% include "events/social_preview.html" %}
<link rel="stylesheet" href="/static/fonts.css">
<link rel="stylesheet" href="/static/results_page.css">
<link rel="stylesheet" href="/static/brackets.css">
<script src="/static/results_page.js" defer></script>
<script src="/static/auto_paging.js" defer></script>
</head>
<body>
<p id="offline-notice" role="status" hidden>{{ translate("matches.offline") }}</p>
<main data-etag="{{ page.etag }}">
  <header>
    <div>
      <p class="chips">
        {% if share.status != "published" %}
        <span class="{{ share.status }}">{{ translate("events.status_" ~ share.status) }}</span>
        {% endif %}
        <span>{{ share.game_title }}</span>
        <span>{{ share.details.format }}</span>
      </p>
      <h1>{{ share.title }}</h1>
      <p class="note">{{ share.start }}</p>
    </div>
    {% if champion %}
    <p class="champion">
      {{ parts.render_trophy() }}
      <span><small>{{ translate("matches.champion") }}</small>{{ parts.render_name(champion) }}</span>
    </p>
    {% endif %}
    <a class="button" href="{{ share.app_url }}">{{ translate("events.open_app") }}</a>
  </header>

  {% if tab_names | length > 1 %}
  <nav>
    {% for kind, first_name, last_name in tab_names %}
    <a href="?tab={{ loop.index0 }}" {% if loop.index0 == page.tab_index %}aria-current="page"{% endif %}>
      {% if kind != "group" %}{{ translate("matches.playoff" if kind == "playoff" else "matches.standings") }}
      {% elif first_name == last_name %}{{ translate("matches.group", name=first_name) }}
      {% else %}{{ translate("matches.group_range", first=first_name, last=last_name) }}{% endif %}
    </a>
    {% endfor %}
  </nav>
  {% endif %}

  <div class="brackets {{ 'multiple' if layouts | length > 1 }}" id="brackets" tabindex="0">
    {% for layout in layouts %}
    {{ parts.render_table(layout) if layout.current_round else parts.render_trees(layout) }}
    {% else %}
    <section class="empty">
      {{ parts.render_trophy() }}
      <h2>{{ translate("matches.empty_title") }}</h2>
      <p class="note">{{ translate("matches.empty_message") }}</p>
    </section>
    {% endfor %}
  </div>

  <footer>
    <span class="wordmark">Round<b>call</b></span>
    {% if layouts | selectattr("has_hidden_rounds") | first is defined %}
    <a href="?tab={{ page.tab_index }}&amp;rounds=all">{{ translate("matches.all_rounds") }}</a>
    {% endif %}
    <span class="note">{{ translate("matches.updates") }}</span>
  </footer>
</main>
</body>
</html>
