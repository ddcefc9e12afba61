.links {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}
.links a {
  outline-offset: 2px;
  transition: scale 150ms;
}
.links a:hover {
  scale: 1.08;
}
