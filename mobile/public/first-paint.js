// Runs before anything is painted, so a dark app never flashes light on a light system.
document.documentElement.dataset.theme = matchMedia('(prefers-color-scheme: dark)').matches
  ? 'dark'
  : 'light';
{
  const theme = JSON.parse(localStorage.getItem('preferences'))?.state.theme;
  if (theme === 'light' || theme === 'dark') document.documentElement.dataset.theme = theme;
}
