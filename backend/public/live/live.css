:root {
  color-scheme: light dark;
  --ground: #f9fafb;
  --card: #fff;
  --inset: #f1f3f7;
  --text: #111827;
  --muted: #59616f;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0f172a;
    --card: #1e293b;
    --inset: #2a374d;
    --text: #f8fafc;
    --muted: #a9b6c9;
  }
}
body {
  margin: 0;
  background: var(--ground);
  color: var(--text);
  font:
    16px/1.4 system-ui,
    sans-serif;
}
header {
  padding: 28px 20px;
  border-radius: 0 0 30px 30px;
  background: linear-gradient(120deg, #2563eb, #7c3aed);
  color: #fff;
  text-align: center;
}
h1,
h2,
header p {
  margin: 0;
  overflow-wrap: anywhere;
}
main {
  max-width: 720px;
  margin: auto;
  padding: 0 16px 24px;
}
main > p {
  color: var(--muted);
  text-align: center;
}
section {
  margin-top: 16px;
  padding: 16px;
  border-radius: 22px;
  background: var(--card);
  box-shadow: 0 2px 10px rgb(15 23 42 / 7%);
}
table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}
th,
small {
  color: var(--muted);
  font-size: 13px;
  font-weight: 400;
}
th,
td {
  padding: 8px 4px;
  text-align: right;
}
td {
  border-top: 1px solid var(--inset);
}
tr > :nth-child(-n + 2) {
  text-align: left;
}
td:nth-child(2) {
  width: 100%;
  overflow-wrap: anywhere;
}
td:last-child {
  font-size: 20px;
  font-weight: 700;
}
small {
  display: block;
}
b {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: var(--inset);
}
a {
  display: block;
  margin-top: 24px;
  padding: 18px;
  border-radius: 999px;
  background: #2563eb;
  color: #fff;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

code {
  font-size: 28px;
  font-weight: 700;
}
