<!doctype html>
<title>Returning to Bunchline</title>
