<!doctype html>
<title>Returning to Voral</title>
<script>
  parent.postMessage({ redirectUrl: decodeURIComponent(location.hash.slice(1)) }, location.origin);
</script>
