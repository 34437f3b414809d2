html,
body,
#root,
.preview {
  height: 100%;
  margin: 0;
}

.phone {
  display: flex;
  height: 100%;
  overflow: hidden;
}

.phone * {
  scrollbar-width: none;
}

.preview.wide {
  display: flex;
  box-sizing: border-box;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  background: #383b4d;
}

.wide .phone {
  flex: none;
  width: 390px;
  max-height: 844px;
  border: 8px solid #05060b;
  border-radius: 28px;
  box-sizing: content-box;
  height: calc(100% - 16px);
}

.tools {
  display: grid;
  flex: 0 1 720px;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  align-content: start;
  gap: 12px;
  overflow-y: auto;
  color: #f7f5f0;
  color-scheme: dark;
  font:
    14px/1.4 Nunito_600SemiBold,
    sans-serif;
}

.tools section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 14px;
  border-radius: 14px;
  background: #1a1d2e;
}

.tools h2 {
  margin: 0;
  color: #e8c468;
  font:
    15px Nunito_800ExtraBold,
    sans-serif;
}

.tools p,
.tools ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

.tools label,
.tools .buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.tools label {
  justify-content: space-between;
}

.tools .buttons button,
.tools select,
.tools input {
  padding: 6px 10px;
  border: 1px solid #6a7090;
  border-radius: 8px;
  background: #262a40;
  color: inherit;
  font: inherit;
}

.tools .buttons button {
  cursor: pointer;
}
