/** A browser never says whether an app took the link, so the caller always offers a copy too. */
export async function openLink(url) {
  Object.assign(document.createElement('a'), { href: url }).click();
  return false;
}

export const canShareText = 'share' in navigator;

export const shareText = (text) =>
  navigator.share({ text }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
