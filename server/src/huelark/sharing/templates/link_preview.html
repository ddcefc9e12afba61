{% set description = "Clothes, nail polish, fabric and more, matched by color across many stores." -%}
{% set image_description = "Color swatches: " ~ colors | join(", ") -%}
<link rel="canonical" href="{{ url }}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Huelark">
<meta property="og:title" content="{{ title }}">
<meta property="og:description" content="{{ description }}">
<meta property="og:url" content="{{ url }}">
<meta property="og:image" content="{{ image_url }}">
<meta property="og:image:type" content="image/png">
<meta property="og:image:width" content="{{ image_width }}">
<meta property="og:image:height" content="{{ image_height }}">
<meta property="og:image:alt" content="{{ image_description }}">
<meta name="twitter:card" content="summary_large_image">
<meta name="twitter:title" content="{{ title }}">
<meta name="twitter:description" content="{{ description }}">
<meta name="twitter:image" content="{{ image_url }}">
<meta name="twitter:image:alt" content="{{ image_description }}">
