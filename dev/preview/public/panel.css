:root {
  --brand: #ffcc00;
  --border: #2b2f36;
  --inset: #1d2026;
  --secondary: #a0aab5;
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  margin: 0;
  padding: 24px;
  background: #0b0c0f;
  color: #fff;
  font:
    14px/1.4 Outfit-Regular,
    sans-serif;
}

.phone {
  --width: 390px;
  --height: 844px;
  position: relative;
  display: flex;
  flex-direction: column;
  box-sizing: content-box;
  width: var(--width);
  height: min(var(--height), 100vh - 68px);
  overflow: hidden;
  border: 10px solid #24272e;
  border-radius: 52px;
  background: light-dark(#fff, #000);
  color: light-dark(#111, #fff);
  color-scheme: light dark;
}

.phone[data-size='small'] {
  --width: 320px;
  --height: 568px;
}

iframe {
  flex: 1;
  min-height: 0;
  border: 0;
}

.status-bar {
  display: flex;
  justify-content: space-between;
  padding: 14px 32px 8px;
  font-family: Outfit-SemiBold, sans-serif;
}

.home-bar {
  width: 130px;
  height: 5px;
  margin: 10px auto 8px;
  border-radius: 3px;
  background: currentcolor;
}

#build-error {
  position: absolute;
  inset: 44px 0 0;
  margin: 0;
  padding: 20px;
  overflow: auto;
  background: #300;
  color: #fff;
  font-size: 12px;
  white-space: pre-wrap;
}

main {
  display: grid;
  flex: 0 1 700px;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 16px;
  color-scheme: dark;
}

header {
  grid-column: 1 / -1;
}

h1 {
  margin: 0;
  font:
    28px Outfit-ExtraBold,
    sans-serif;
}

h1 span {
  color: var(--brand);
}

h2 {
  margin: 0;
  color: var(--secondary);
  font:
    12px Outfit-Bold,
    sans-serif;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

p {
  margin: 4px 0 0;
  color: var(--secondary);
}

#login-error {
  color: #ff6b60;
}

section {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: #131519;
}

label,
form,
.buttons {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

button,
select,
form input,
.item {
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--inset);
  color: inherit;
  font: inherit;
}

button:hover {
  border-color: var(--brand);
  cursor: pointer;
}

select {
  width: 150px;
}

form input,
.buttons button {
  flex: 1;
  min-width: 0;
}

[role='switch'] {
  width: 20px;
  height: 20px;
  accent-color: var(--brand);
}

.list {
  display: grid;
  gap: 8px;
  max-height: 320px;
  overflow-y: auto;
}

.list:empty::before {
  color: var(--secondary);
  content: attr(data-empty);
}

.item {
  display: grid;
  text-align: left;
  overflow-wrap: anywhere;
}

.item strong {
  font:
    15px Outfit-SemiBold,
    sans-serif;
}

.item span {
  color: var(--secondary);
  white-space: pre-line;
}
