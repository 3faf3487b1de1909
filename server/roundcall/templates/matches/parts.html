{# `layout` is a matches.page_layout.BracketLayout. #}

{% macro render_trophy() %}
<svg viewBox="0 0 24 24" aria-hidden="true"><path d="M7 3h10v2h4v4a4 4 0 0 1-4 4 5 5 0 0 1-4 2.9V19h4v2H7v-2h4v-3.1A5 5 0 0 1 7 13a4 4 0 0 1-4-4V5h4zM5 7v2a2 2 0 0 0 2 2V7zm12 0v4a2 2 0 0 0 2-2V7z" fill-rule="evenodd"/></svg>
{% endmacro %}

{% macro render_name(competitor) -%}
<bdi>{{ translate("matches.deleted_user") if competitor.isDeleted else competitor.displayName }}</bdi>
{%- endmacro %}

{% macro render_round_name(match) -%}
{{ translate("matches.label_" ~ match.label, round=match.round) }}
{%- endmacro %}

{% macro render_side(layout, match, side) %}
{% set competitor = layout.competitors.get(match["side" ~ side]) %}
{% set source = match["source" ~ side] %}
{% set has_lost = match.status == "done" and match.winner not in (side, "draw") %}
<p class="side {{ 'winner' if match.winner == side }} {{ 'muted' if has_lost or not competitor }}">
  <span class="seed">{{ competitor.seed if competitor and layout.group.kind != "playoff" }}</span>
  <span class="name">
    {%- if competitor %}{{ render_name(competitor) }}
    {%- elif match.byeSide in (side, "both") %}{{ translate("matches.bye") }}
    {%- elif source.kind == "group_rank" %}
    {%- set group = layout.bracket.groups | selectattr("id", "eq", source.groupId) | first %}
    {{- translate("matches.group_rank", name=group.name, rank=source.rank) if group.name else translate("matches.rank", rank=source.rank) }}
    {%- else %}{{ translate("matches.undecided") }}{% endif -%}
  </span>
  <span class="score">
    {%- if match.forfeitSide in (side, "both") %}
    {{- translate("matches.disqualified" if competitor.status == "disqualified" else "matches.forfeit") }}
    {%- elif match["score" ~ side] is not none %}{{ match["score" ~ side] }}{% endif -%}
  </span>
</p>
{% endmacro %}

{% macro render_match(layout, match) %}
<div class="match {{ match.status }} {{ 'bye' if match.isBye }}">
  {% if match.status == "live" %}
  <p class="badge">
    {{- translate("matches.live") }}
    {%- if match.station %} · {{ translate("matches.station", station=match.station) if match.station.isdigit() else match.station }}{% endif -%}
  </p>
  {% endif %}
  {{ render_side(layout, match, "A") }}
  {{ render_side(layout, match, "B") }}
</div>
{% endmacro %}

{% macro render_trees(layout) %}
<section class="trees">
  {% if layout.group.name %}<h2>{{ translate("matches.group", name=layout.group.name) }}</h2>{% endif %}
  {% for matches in layout.grids %}
  <div class="grid">
    <h3>{{ render_round_name(matches[0]) }}</h3>
    <div class="fixtures">{% for match in matches %}{{ render_match(layout, match) }}{% endfor %}</div>
  </div>
  {% endfor %}
  {% for section, rounds in layout.trees.items() %}
  <div class="tree {{ section }}" id="tree-{{ layout.group.id }}-{{ section }}" tabindex="0">
    {% for matches in rounds %}
    {% set merges = not loop.last and loop.nextitem | length < matches | length %}
    <div class="round {{ 'merges' if merges }}">
      <h3>{{ render_round_name(matches[0]) }}</h3>
      {% for match in matches %}<div class="slot">{{ render_match(layout, match) }}</div>{% endfor %}
    </div>
    {% endfor %}
  </div>
  {% endfor %}
</section>
{% endmacro %}

{% macro render_table(layout) %}
{% set is_swiss = layout.bracket.format == "swiss" %}
{% set has_played_matches = layout.bracket.standings | selectattr("played") | first is defined %}
<section class="league">
  <table>
    <thead>
      <tr>
        <th colspan="2" class="title">
          {{ translate("matches.group", name=layout.group.name) if layout.group.name else translate("matches.standings") }}
        </th>
        <th>{{ translate("matches.column_played") }}</th>
        <th class="wide">{{ translate("matches.column_wins") }}</th>
        <th class="wide">{{ translate("matches.column_draws") }}</th>
        <th class="wide">{{ translate("matches.column_losses") }}</th>
        <th>{{ translate("matches.column_opponent_points" if is_swiss else "matches.column_difference") }}</th>
        <th>{{ translate("matches.column_points") }}</th>
      </tr>
    </thead>
    <tbody>
      {% for row in layout.bracket.standings %}
      {% set competitor = layout.competitors[row.entryId] %}
      {% set difference = row.scoreFor - row.scoreAgainst %}
      {% set is_leading = row.played and loop.index <= layout.bracket.advanceCount and competitor.status == "active" %}
      <tr class="{{ 'advancing' if (row.isQualified if layout.bracket.progress.isFinished else is_leading) }}">
        <td class="rank">{{ row.rank if has_played_matches else "–" }}</td>
        <th scope="row" class="name {{ 'muted' if competitor.status != 'active' }}">{{ render_name(competitor) }}</th>
        <td>{{ row.played }}</td>
        <td class="wide">{{ row.wins }}</td>
        <td class="wide">{{ row.draws }}</td>
        <td class="wide">{{ row.losses }}</td>
        {% if is_swiss %}<td>{{ row.opponentPoints }}</td>
        {% elif difference %}<td class="{{ 'positive' if difference > 0 else 'negative' }}">{{ "%+d" | format(difference) }}</td>
        {% else %}<td>0</td>{% endif %}
        <td class="points">{{ row.points }}</td>
      </tr>
      {% endfor %}
    </tbody>
  </table>
  <div class="fixtures">
    <h3>{{ render_round_name(layout.current_round[0]) }}</h3>
    {% for match in layout.current_round %}{{ render_match(layout, match) }}{% endfor %}
  </div>
</section>
{% endmacro %}
