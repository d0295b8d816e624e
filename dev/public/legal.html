<!doctype html>
<html lang="en">
  <title>Legal pages</title>
  <p>
    A phone build opens DAWNSTALL_TERMS_URL and DAWNSTALL_PRIVACY_URL instead of
    this page.
  </p>
</html>
