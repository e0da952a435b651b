console.log('Browser preview: http://localhost:8081/preview.html');
