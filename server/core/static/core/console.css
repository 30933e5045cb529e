/* Set on body to take priority over the admin's light and dark values, which are set on html. */
body {
  --primary: #0e5f72;
  --secondary: #0e5f72;
  --accent: #faf7f3;
  --header-bg: #0e5f72;
  --header-color: #faf7f3;
  --header-branding-color: #faf7f3;
  --breadcrumbs-bg: #0a4553;
  --breadcrumbs-fg: #d4ebee;
  --button-bg: #0e5f72;
  --button-hover-bg: #0a4553;
  --default-button-bg: #0a4553;
  --default-button-hover-bg: #07303a;
}

#branding {
  align-items: center;
  gap: 10px;
}

#branding .logo {
  width: 32px;
}

#site-name {
  margin: 0;
  font-weight: 700;
}
