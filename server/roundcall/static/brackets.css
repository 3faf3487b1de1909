.match {
  position: relative;
  width: 100%;
  border: 1px solid var(--border);
  border-radius: 0.625rem;
  background: var(--card);
}
.match.live {
  border-color: var(--brand);
  background: var(--brand-tint);
}
.match.bye,
.match.void {
  border-style: dashed;
  background: var(--background);
}
.side {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  height: 1.9rem;
  padding: 0 0.65rem;
}
.side + .side {
  border-top: 1px solid var(--border);
}
.side .name {
  flex: 1;
}
.seed {
  min-width: 1.3rem;
  color: var(--secondary);
  font-size: 0.75rem;
  font-weight: 400;
}
.seed:empty {
  display: none;
}
.score,
.winner {
  font-weight: 700;
}
.winner .score {
  color: var(--brand-text);
}
.badge {
  position: absolute;
  top: -0.6rem;
  right: 0.5rem;
  z-index: 1;
  overflow: hidden;
  max-width: 85%;
  padding: 0.05rem 0.45rem;
  border-radius: 0.375rem;
  background: var(--live);
  color: #fff;
  font-size: 0.7rem;
  font-weight: 700;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.trees {
  display: flex;
  flex-direction: column;
  gap: 1rem;
  min-width: 0;
}
.tree {
  --gap: 1.5rem;
  display: flex;
  flex: 1 1 auto;
  gap: var(--gap);
  overflow-x: auto;
}
.tree.third_place {
  flex: none;
}
.round {
  display: flex;
  flex: 1 0 10.5rem;
  flex-direction: column;
  min-width: 0;
  max-width: 22rem;
}
.round h3 {
  overflow: hidden;
  margin-bottom: 0.3rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.slot {
  position: relative;
  display: flex;
  flex: 1;
  align-items: center;
  padding: 0.35rem 0;
}
/* ::before leads into a match. ::after leaves it, and turns towards its pair when the round merges. */
.slot::before,
.slot::after {
  position: absolute;
  top: 50%;
  width: calc(var(--gap) / 2);
  border: 0 solid var(--line);
}
.round:not(:first-child) .slot::before {
  content: '';
  right: 100%;
  border-top-width: 2px;
}
.round:not(:last-child) .slot::after {
  content: '';
  left: 100%;
  border-top-width: 2px;
}
.round.merges .slot::after {
  height: 50%;
  border-right-width: 2px;
}
.round.merges .slot:nth-of-type(even)::after {
  top: 0;
  border-top-width: 0;
  border-bottom-width: 2px;
}

.league {
  display: flex;
  flex-wrap: wrap;
  align-content: start;
  align-items: start;
  gap: 1rem 1.5rem;
}
table {
  flex: 3 1 22rem;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 0.875rem;
  border-spacing: 0;
  background: var(--card);
}
th,
td {
  width: 2.4rem;
  padding: 0.55rem 0.3rem;
  font-weight: 400;
  text-align: center;
}
thead th {
  color: var(--secondary);
  font-size: 0.8rem;
  white-space: nowrap;
}
tbody th,
tbody td {
  border-top: 1px solid var(--border);
}
th.title {
  padding-left: 0.9rem;
  color: var(--text);
  font-size: 1.1rem;
  font-weight: 700;
  text-align: left;
}
th.name {
  width: auto;
  max-width: 0;
  font-weight: 700;
  text-align: left;
}
.rank {
  color: var(--secondary);
}
.advancing .rank {
  box-shadow: inset 0.2rem 0 var(--success);
}
.points {
  font-size: 1.1rem;
  font-weight: 700;
}
.positive {
  color: var(--success);
}
.negative {
  color: var(--error);
}
.fixtures {
  display: grid;
  flex: 2 1 12rem;
  min-width: 0;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 12.5rem), 1fr));
  gap: 0.7rem;
}
.fixtures h3 {
  grid-column: 1 / -1;
}
.grid h3 {
  position: sticky;
  top: 0;
  z-index: 2;
  padding: 0.5rem 0;
  background: var(--background);
}
.grid .fixtures {
  padding-top: 0.6rem;
}
.multiple .fixtures {
  flex-grow: 1;
}
@media (max-width: 420px) {
  .wide {
    display: none;
  }
}
@media (max-width: 700px) {
  .tree {
    margin-inline: -1rem;
    padding-inline: 1rem;
  }
  /* Two rounds fill the width, so that both show their scores. */
  .round {
    flex-basis: min(12rem, 50vw - 1.75rem);
  }
  .round h3 {
    letter-spacing: 0;
    text-transform: none;
  }
}
@media (min-width: 900px) {
  .round {
    flex-basis: 7.5rem;
  }
}
/* The third-place match moves into the free space below the final, so that a TV needs one page. */
@media (min-width: 1400px) and (min-height: 700px) {
  .brackets:not(.multiple) .trees {
    position: relative;
  }
  .brackets:not(.multiple) .tree.third_place {
    position: absolute;
    right: 0;
    bottom: 0;
    width: 19rem;
  }
  .brackets:not(.multiple) table {
    flex-grow: 1;
  }
}
