.map {
  display: block;
  width: 100%;
  height: auto;
  background: var(--surface-muted);
}

.details {
  position: relative;
  display: grid;
  gap: 24px;
  margin-top: -28px;
  padding: 24px 20px;
  border: 1px solid var(--border);
  border-radius: 28px;
  background: var(--surface);
}

.overline {
  margin-bottom: 4px;
  color: var(--accent-text);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.long-name {
  font-size: 1.875rem;
}

.author {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-top: 12px;
  color: var(--text-secondary);
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent-text);
  font-weight: 600;
  object-fit: cover;
}

.statistics {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 12px 8px;
}

.statistics div {
  display: flex;
  flex-direction: column-reverse;
}

.statistics dd {
  font: 700 1.75rem/1.15 var(--display-font);
}

.statistics dt,
.statistics small {
  color: var(--text-secondary);
  font-size: 0.9375rem;
}

.profile {
  padding: 0 0 24px 44px;
}

.profile svg {
  overflow: visible;
}

.profile > svg {
  display: block;
  width: 100%;
  height: 112px;
}

.profile stop {
  stop-color: var(--route);
}

.profile line {
  stroke: var(--border);
}

.profile polyline {
  fill: none;
  stroke: var(--route);
  stroke-linejoin: round;
  stroke-width: 2.5;
  vector-effect: non-scaling-stroke;
}

.profile text {
  fill: var(--text-caption);
  font-size: 13px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.button {
  display: flex;
  flex: 1 1 200px;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 12px;
  border-radius: 14px;
  background: var(--surface-muted);
  color: var(--text);
  font-size: 1.0625rem;
  font-weight: 600;
  text-decoration: none;
  transition: opacity 120ms;
}

.button.primary {
  background: var(--accent);
  color: #fff;
}

.button svg {
  flex: none;
  width: 22px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

a:hover {
  opacity: 0.9;
}

a:active {
  opacity: 0.75;
}

.warning {
  padding: 12px 16px;
  border-radius: 12px;
  color: var(--error-text);
  background: var(--error-tint);
}

.description {
  color: var(--text-secondary);
  white-space: pre-line;
}

.photos {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  padding: 16px 16px 0;
}

/* With an odd number of photos, the first spans both columns so that the last row is full. */
.photos a:first-child:nth-last-child(odd) {
  grid-column: span 2;
}

.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  border-radius: 18px;
  background: var(--surface-muted);
  object-fit: cover;
}

@media (min-width: 640px) {
  .map {
    border-radius: 28px 28px 0 0;
  }
}

@media (min-width: 900px) {
  .route {
    display: grid;
    grid-template-columns: 11fr 9fr;
    align-items: start;
    gap: 24px;
  }

  .map {
    position: sticky;
    top: 24px;
    border: 1px solid var(--border);
    border-radius: 28px;
  }

  .details {
    align-content: start;
    align-self: stretch;
    margin-top: 0;
    padding: 32px;
  }

  .statistics dd {
    font-size: 2.25rem;
  }

  .profile > svg {
    height: 136px;
  }

  .photos {
    grid-column: span 2;
    grid-template-columns: repeat(3, 1fr);
    gap: 24px;
    padding: 0;
  }

  .photos a:first-child:nth-last-child(odd) {
    grid-column: auto;
  }
}
