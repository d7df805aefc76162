.map {
  position: absolute;
  inset: 0;
  overflow: clip;
  isolation: isolate;
  border-radius: inherit;
  background-color: light-dark(#eceae4, #16161f);
  cursor: grab;
  touch-action: none;
  user-select: none;
}
.map.static,
.map.static * {
  pointer-events: none;
}
.map-marker {
  position: absolute;
  display: flex;
  flex-direction: column;
  padding: 0;
  border: 0;
  background: none;
}
button.map-marker {
  cursor: pointer;
}
.map-circle {
  position: absolute;
  width: 100%;
  height: 100%;
  stroke-width: 1.5;
  pointer-events: none;
}
.map-position {
  position: absolute;
  width: 12px;
  height: 12px;
  border: 3px solid #fff;
  border-radius: 50%;
  background: #3b8bff;
  box-shadow: 0 0 0 14px #3b8bff33;
  translate: -50% -50%;
  pointer-events: none;
}
