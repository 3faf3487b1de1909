/* Every size is in rem, and the root size follows the screen's width, from a phone to a TV. */
:root {
  --background: #fff;
  --card: #fff;
  --inset: #f5f7fa;
  --text: #111;
  --secondary: #5f6368;
  --border: #e5e7eb;
  --line: #c9ced6;
  --brand: #fc0;
  --brand-text: #7a6200;
  --brand-tint: #fff8d9;
  --success: #137a3e;
  --error: #c62828;
  --live: #c62828;
  font:
    max(16px, 1.15vw)/1.3 Outfit,
    system-ui,
    sans-serif;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #000;
    --card: #111;
    --inset: #1a1a1a;
    --text: #fff;
    --secondary: #a0aab5;
    --border: #2b2b2b;
    --line: #3d3d3d;
    --brand-text: #fc0;
    --brand-tint: #241d00;
    --success: #2ed573;
    --error: #ff6b60;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font-variant-numeric: tabular-nums;
}
main {
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
  min-height: 100vh;
  padding: 1rem max(1rem, 2.5vw);
}
a {
  color: var(--brand-text);
}
h1 {
  margin: 0.5rem 0 0.2rem;
  font-size: min(1.9rem, 7.5vw);
  line-height: 1.15;
  overflow-wrap: anywhere;
}
h2 {
  font-size: 1.2rem;
}
h3 {
  color: var(--secondary);
  font-size: 0.75rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.note,
.muted {
  color: var(--secondary);
}
.note {
  font-size: 0.9rem;
}
.name {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
#offline-notice {
  position: sticky;
  top: 0;
  z-index: 3;
  padding: 0.6rem;
  background: var(--brand);
  color: #000;
  text-align: center;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 1rem;
  padding-top: 0.5rem;
}
header > div {
  flex: 100 1 20rem;
}
.chips,
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0.4rem;
}
.chips span {
  padding: 0.25rem 0.75rem;
  border-radius: 9rem;
  background: var(--inset);
  font-size: 0.8rem;
  font-weight: 700;
}
.chips .ongoing {
  background: var(--live);
  color: #fff;
}
.button,
nav a {
  padding: 0.75rem 1.25rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.button {
  flex: 1 0 auto;
  border-radius: 0.875rem;
  background: var(--brand);
  color: #000;
}
nav a {
  border-radius: 9rem;
  background: var(--inset);
  color: var(--secondary);
}
nav a[aria-current] {
  background: var(--brand);
  color: #000;
}
.champion {
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  gap: 0.75rem;
  padding: 0.6rem 1.25rem 0.6rem 0.9rem;
  border-radius: 0.875rem;
  background: var(--brand);
  color: #000;
  font-size: 1.4rem;
  font-weight: 700;
  line-height: 1.15;
  overflow-wrap: anywhere;
}
.champion + .button {
  background: var(--inset);
  color: var(--text);
}
.champion small {
  display: block;
  font-size: 0.75rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.champion svg {
  flex: none;
  width: 2.5rem;
}
@media (max-width: 700px) {
  .champion {
    flex-basis: 100%;
  }
}
footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem 1rem;
}
footer a {
  padding: 0.75rem 0;
}
.wordmark {
  font-size: 1.1rem;
  font-weight: 700;
}
.wordmark b {
  color: var(--brand-text);
}

.brackets {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  gap: 1.5rem;
}
.brackets.multiple {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 30rem), 1fr));
  align-content: start;
}
.empty {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 0.5rem;
  text-align: center;
  text-wrap: balance;
  word-break: auto-phrase;
}
.empty svg {
  width: 5rem;
  margin-bottom: 0.75rem;
  padding: 1rem;
  border-radius: 1.5rem;
  background: var(--brand);
  rotate: -8deg;
}
/* On a wide screen only .brackets scrolls, which auto_paging.js does by itself on a TV. */
@media (min-width: 900px) and (min-height: 500px) and (orientation: landscape) {
  main {
    gap: 0.75rem;
    height: 100vh;
    padding-bottom: 0.5rem;
  }
  .brackets {
    overflow-y: auto;
  }
  @media (prefers-reduced-motion: no-preference) {
    .brackets {
      scroll-behavior: smooth;
    }
  }
}
/* The app link works only on a phone or tablet. */
@media (min-width: 1400px) {
  .button {
    display: none;
  }
}
