{# `share` is the result of events.sharing.describe_shared_event. #}
<meta name="description" content="{{ share.game_title }} · {{ share.start }}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Roundcall">
<meta property="og:title" content="{{ share.title }}">
<meta property="og:description" content="{{ share.game_title }} · {{ share.start }}">
<meta property="og:url" content="{{ share.url }}">
<meta property="og:image" content="{{ share.image_url }}">
<meta name="twitter:card" content="summary_large_image">
{% if share.visibility != "public" %}
<meta name="robots" content="noindex">
{% endif %}
