// Preloaded into Expo, which otherwise finds its LAN address by connecting to a public DNS server.
require('node:os').networkInterfaces = () => ({});
