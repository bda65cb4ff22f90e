export const PAGE_STYLES = `
:root { color-scheme: light dark; --background: #F4F7F5; --surface: #FFFFFF; --border: #E5ECE9;
  --outline: #86918C; --text: #0D0F0E; --muted: #3A4844; --primary: #346556; --on-primary: #FFFFFF;
  --error: #B91C1C; --error-tint: #FEE2E2 }
@media (prefers-color-scheme: dark) { :root { --background: #121514; --surface: #1E2422;
  --border: #303936; --outline: #717D78; --text: #F1F5F3; --muted: #C9D3CF; --primary: #7CC4AB;
  --on-primary: #0D1F19; --error: #FCA5A5; --error-tint: #431C1C } }
* { box-sizing: border-box }
body { margin: 0 auto; padding: 16px; max-width: 34rem; overflow-wrap: anywhere;
  font: 1rem/1.6 system-ui, sans-serif; background: var(--background); color: var(--text) }
header { display: flex; align-items: center; justify-content: space-between }
header strong { font-size: 1.5rem; color: var(--primary) }
main { margin: 12px 0; padding: 24px; border: 1px solid var(--border); border-radius: 16px;
  background: var(--surface) }
h1 { margin: 0 0 12px; font-size: 1.375rem; line-height: 1.4 }
a { display: inline-block; padding: 10px 0; min-width: 44px; color: var(--primary) }
footer, dt { font-size: .875rem; color: var(--muted) }
dd { margin: 0 0 12px; font-size: 1.125rem }
dd, label, button { font-weight: 600 }
input, button { width: 100%; min-height: 48px; padding: 8px 14px; border-radius: 12px;
  font-family: inherit; font-size: inherit }
input { margin-top: 4px; border: 1px solid var(--outline); background: none; color: inherit }
button { margin-top: 16px; border: 0; background: var(--primary); color: var(--on-primary) }
button:active { opacity: .8 }
.destructive { background: var(--error) }
[role=alert] { margin: 8px 0 0; padding: 10px 14px; border-radius: 12px;
  background: var(--error-tint); color: var(--error) }`;
