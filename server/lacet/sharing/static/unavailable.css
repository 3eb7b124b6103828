.unavailable {
  display: grid;
  flex: 1;
  align-content: center;
  gap: 12px;
  max-width: 440px;
  margin-inline: auto;
  padding: 24px 32px 64px;
  text-align: center;
}

.unavailable svg {
  margin-bottom: 16px;
}

.unavailable p {
  color: var(--text-secondary);
  text-wrap: balance;
}

.contour {
  fill: var(--accent);
  fill-opacity: 0.03;
  stroke: var(--accent);
  stroke-opacity: 0.3;
  vector-effect: non-scaling-stroke;
}

.trail {
  fill: none;
  stroke: var(--accent);
  stroke-dasharray: 2 9;
  stroke-linecap: round;
  stroke-width: 4;
}

.badge {
  fill: var(--accent);
  stroke: var(--surface);
  stroke-width: 4;
}

.icon {
  fill: none;
  stroke: #fff;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2.5;
}
