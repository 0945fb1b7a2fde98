// The suffixes are listed, because anyone can register a name such as google.com.de.
const SUFFIXES = [
  'com|ae|at|az|be|by|ca|ch|cl|cz|de|dk|es|fi|fr|gr|hu|ie|it|kz|nl|no|pl|pt|ro|ru|se',
  String.raw`co\.(?:id|il|in|jp|ke|kr|ma|nz|th|uk|za)`,
  String.raw`com\.(?:ar|au|br|co|eg|hk|mx|my|ng|pe|ph|pk|sa|sg|tr|tw|ua|vn)`,
];

/** The pattern source of google.com and its main regional domains. */
export const GOOGLE_DOMAIN = String.raw`google\.(?:${SUFFIXES.join('|')})`;
