/* eslint-env browser */

const POLL_INTERVAL_MS = 5000;
const REQUEST_TIMEOUT_MS = 15000;
const SCROLL_CONTAINERS = '.brackets, .tree';

/** Replaces the content and keeps the position of each scroll container. */
const replaceContent = (content, newContent) => {
  const offsets = new Map(
    [...content.querySelectorAll(SCROLL_CONTAINERS)].map(({ id, scrollLeft, scrollTop }) => [
      id,
      { left: scrollLeft, top: scrollTop },
    ]),
  );
  content.replaceWith(newContent);
  newContent.querySelectorAll(SCROLL_CONTAINERS).forEach((container) => {
    container.scrollTo({ ...offsets.get(container.id), behavior: 'instant' });
  });
};

const refreshContent = async () => {
  const content = document.querySelector('main');
  const response = await fetch(location.href, {
    headers: { 'If-None-Match': `W/"${content.dataset.etag}"` },
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.status === 304) {
    return;
  }
  if (!response.ok && response.status !== 404) {
    throw new Error(`The results page answered ${response.status}.`);
  }
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const newContent = page.querySelector('main[data-etag]');
  if (newContent) {
    replaceContent(content, newContent);
  } else {
    // The results are no longer public.
    location.reload();
  }
};

const pollContent = async () => {
  const notice = document.getElementById('offline-notice');
  try {
    if (!document.hidden) {
      await refreshContent();
    }
    notice.hidden = true;
  } catch {
    notice.hidden = false;
  }
  setTimeout(pollContent, POLL_INTERVAL_MS);
};

setTimeout(pollContent, POLL_INTERVAL_MS);
