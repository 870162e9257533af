<!doctype html>
<!-- The end-to-end tests leave an idle page here, which keeps its renderer process alive. -->
<link rel="icon" href="data:," />
<title>Idle</title>
