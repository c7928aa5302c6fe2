.page {
  display: flex;
  flex: 1;
}
.page.wide {
  gap: 32px;
  align-items: safe center;
  justify-content: center;
  padding: 24px;
  overflow: auto;
  background: #c9d3de;
}
.phone {
  position: relative;
  display: flex;
  flex: none;
  overflow: clip;
}
.wide .phone {
  border-radius: 44px;
  box-shadow: 0 0 0 8px #0f2740;
}
.maplibregl-map {
  isolation: isolate;
}
.panel {
  box-sizing: border-box;
  width: 380px;
  max-height: 844px;
  padding: 24px;
  overflow: auto;
  border-radius: 20px;
  background: #fff;
  color: #0f2740;
  font:
    13px/18px Inter_400Regular,
    sans-serif;
}
.panel h1 {
  margin: 0;
  font:
    22px/28px Inter_800ExtraBold,
    sans-serif;
}
.panel h2 {
  margin: 20px 0 8px;
  color: #48617c;
  font:
    11px/14px Inter_700Bold,
    sans-serif;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
.panel p {
  margin: 4px 0;
  color: #48617c;
}
.panel .grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin-bottom: 12px;
}
.panel label {
  display: flex;
  gap: 6px;
  align-items: center;
  accent-color: #006aa3;
}
.panel input[type='range'] {
  width: 220px;
  margin-left: auto;
}
.panel button {
  padding: 10px;
  border: 1px solid #d7e0eb;
  border-radius: 10px;
  background: none;
  color: inherit;
  font:
    13px Inter_600SemiBold,
    sans-serif;
  cursor: pointer;
}
.panel button[aria-pressed='true'] {
  border-color: #006aa3;
  background: #e0f0fa;
  color: #006aa3;
}

.panel .notification {
  width: 100%;
  margin-bottom: 6px;
  text-align: left;
}
.panel .notification p {
  margin-bottom: 0;
  font-family: Inter_400Regular, sans-serif;
}

.date-picker {
  padding: 12px;
  border: 1px solid #d7e0eb;
  border-radius: 12px;
  font:
    16px Inter_400Regular,
    sans-serif;
}
.viewfinder {
  margin: auto 32px;
  color: #c2ddf0;
  font:
    15px/21px Inter_400Regular,
    sans-serif;
  text-align: center;
}
