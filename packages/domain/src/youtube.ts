import { accepted, refused, type Reading } from './reading';

const HOSTS = ['youtube.com', 'www.youtube.com', 'm.youtube.com', 'youtu.be'];
const NOT_YOUTUBE = 'Enter an https link on youtube.com or youtu.be';

/** Accepts only links that stay on YouTube, whose `/redirect` page leads anywhere. */
export function readYoutubeUrl(typed: string): Reading<string> {
  let url: URL;
  let path: string;
  try {
    url = new URL(typed.trim());
    path = decodeURIComponent(url.pathname);
  } catch {
    return refused(NOT_YOUTUBE);
  }
  const onYoutube = url.protocol === 'https:' && HOSTS.includes(url.host) && !url.username && !url.password;
  return onYoutube && !/^\/+redirect(\/|$)/i.test(path) ? accepted(url.href) : refused(NOT_YOUTUBE);
}
